import { widget } from './widget';

export const en = { widget };
