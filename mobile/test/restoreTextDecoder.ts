import { TextDecoder } from 'node:util';

// Expo's TextDecoder supports only UTF-8, and fontkit decodes other encodings when it loads.
Object.assign(globalThis, { TextDecoder });
