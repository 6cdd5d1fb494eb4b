import { ELM_AVENUE, MAPLE_STREET } from "../factories/addresses";

export function createFakeLocator() {
  return {
    findAddress: jest.fn(async (_text: string) => ELM_AVENUE),
    findCurrentAddress: jest.fn(async () => MAPLE_STREET),
  };
}
