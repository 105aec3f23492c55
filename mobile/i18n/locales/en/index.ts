import { account } from './account';
import { walking } from './walking';
import { widget } from './widget';

export const en = { ...walking, ...account, widget };
