import type { Profile } from '@miska/core/profiles/profile';

import type { Formatter } from '@/i18n/formatter';
import type { AppRuntime } from '@/use-cases/app-runtime';
import type { Session } from '@/use-cases/open-session';

import { createRequiredContext } from './create-required-context';

export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>('RuntimeContext');

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');

/** Provided to the routes in `(account)`. */
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

/** Provided to the routes in `(family)`. */
export const [ActiveProfileContext, useActiveProfile] =
  createRequiredContext<Profile>('ActiveProfileContext');
