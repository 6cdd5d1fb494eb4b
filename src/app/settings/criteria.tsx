export { CriteriaScreen as default } from "@/features/ratings/CriteriaScreen";
