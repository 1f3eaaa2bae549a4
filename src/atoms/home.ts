import * as v from 'valibot';

import {homeSchema} from '@/domain/userData';

import {createPersistedAtom} from './persistedAtom';

export const homeAtom = createPersistedAtom('home', v.nullable(homeSchema), null);
