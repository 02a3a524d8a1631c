import catalog from '../../server/data/catalog.json';
import { getPlanChange } from './plans';

test.each([
  [{ plan: 'free' }, 'free', 'none'],
  [{ plan: 'free' }, 'business', 'upgrade'],
  [{ plan: 'allinone' }, 'free', 'cancel'],
  [{ plan: 'business', role: 'owner' }, 'allinone', 'downgrade'],
  [{ plan: 'business', nextPlan: 'allinone' }, 'allinone', 'scheduled'],
  [{ plan: 'business', role: 'member' }, 'allinone', 'personal'],
  [{ plan: 'business', role: 'member' }, 'free', 'leaveTeam'],
  [{ plan: 'free', role: 'member' }, 'allinone', 'upgrade'],
])(
  'classifies the move of %j to %s as %s',
  (account, planId, expectedChange) => {
    expect(getPlanChange(catalog, account, planId)).toBe(expectedChange);
  },
);
