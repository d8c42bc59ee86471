export type BoardServices = object;
