export type PasskeyServices = object;
