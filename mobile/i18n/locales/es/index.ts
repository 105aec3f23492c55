import { account } from './account';
import { walking } from './walking';
import { widget } from './widget';

export const es = { ...walking, ...account, widget };
