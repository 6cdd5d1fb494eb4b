import type { IconName } from "@/components/Icon";

interface Credit {
  icon: IconName;
  title: string;
  subtitle: string;
  url?: string;
}

const DATA_CREDITS: Credit[] = [
  {
    icon: "map-outline",
    title: "Addresses and roads",
    subtitle: "© OpenStreetMap contributors. Open Database License.",
    url: "https://www.openstreetmap.org/copyright",
  },
  {
    icon: "earth-outline",
    title: "Towns",
    subtitle: "Adapted from GeoNames. CC BY 4.0.",
    url: "https://www.geonames.org",
  },
];

// The artwork and audio rows repeat docs/assets.md.
const ART_CREDITS: Credit[] = [
  {
    icon: "text-outline",
    title: "Golos Text",
    subtitle: "The Golos Text Project Authors. SIL Open Font License 1.1.",
  },
  {
    icon: "shapes-outline",
    title: "Icons",
    subtitle: "Ionicons by Ionic, MIT. Material Design Icons by Pictogrammers, Apache 2.0.",
  },
  {
    icon: "happy-outline",
    title: "Portraits",
    subtitle: "Lorelei by Lisa Wischofsky, through DiceBear. CC0 1.0.",
  },
  {
    icon: "musical-notes-outline",
    title: "Instruments",
    subtitle: "Fluid R3 SoundFont by Frank Wen and contributors. MIT.",
  },
  {
    icon: "mic-outline",
    title: "Rescue Call voice",
    subtitle:
      "CMU US SLT Arctic HTS, by Carnegie Mellon University and the Nagoya and Tokyo Institutes of Technology. CMU licenses and BSD 3-Clause.",
  },
];

const SDK_CREDITS: Credit[] = [
  {
    icon: "scan-outline",
    title: "Reading screenshots",
    subtitle: "ML Kit by Google, under its own terms.",
    url: "https://developers.google.com/ml-kit/terms",
  },
];

export const CREDIT_SECTIONS = [
  { title: "Data and tools", credits: [...DATA_CREDITS, ...SDK_CREDITS] },
  { title: "Art and sound", credits: ART_CREDITS },
];
