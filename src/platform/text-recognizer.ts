import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";
import { getLocales } from "expo-localization";

import type { TextRecognizer } from "@/services/text-recognizer";

/** A screenshot is in the device's language. Each of these models also reads Latin text. */
const SCRIPTS_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
  zh: TextRecognitionScript.CHINESE,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  hi: TextRecognitionScript.DEVANAGARI,
  mr: TextRecognitionScript.DEVANAGARI,
  ne: TextRecognitionScript.DEVANAGARI,
};

export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const [{ languageCode }] = getLocales();
    const script = SCRIPTS_BY_LANGUAGE[languageCode ?? ""] ?? TextRecognitionScript.LATIN;
    const { blocks } = await TextRecognition.recognize(imageUri, script);
    return blocks.flatMap(({ lines }) => lines).flatMap(({ text, frame }) => (frame ? { text, frame } : []));
  },
};
