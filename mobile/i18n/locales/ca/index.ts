import { widget } from './widget';

export const ca = { widget };
