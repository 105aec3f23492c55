import type { Instant } from '@/domain/run';

import type { PlatformServices } from './services';

/** Metro resolves the `.ios.ts` or `.android.ts` file, so a bundle has only its own libraries. */
export function createPlatformServices(getNow: () => Instant): PlatformServices;
