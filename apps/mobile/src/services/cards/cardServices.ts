export type CardServices = object;
