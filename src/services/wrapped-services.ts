export type WrappedServices = object;
