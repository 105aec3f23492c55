import { widget } from './widget';

export const es = { widget };
