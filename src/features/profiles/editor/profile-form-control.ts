import type { Control } from "react-hook-form";

import type { ProfileDetails, ProfileFormValues } from "@/domain/profile-form";

export type ProfileFormControl = Control<ProfileFormValues, unknown, ProfileDetails>;
