/** The catalog lists plans from lowest to highest. */
function getPlanIndex(catalog, planId) {
  return catalog.plans.findIndex(plan => plan.id === planId);
}

export function findPlan(catalog, planId) {
  return catalog.plans[getPlanIndex(catalog, planId)];
}

/** Returns undefined for the highest plan. */
export function findHigherPlan(catalog, planId) {
  return catalog.plans[getPlanIndex(catalog, planId) + 1];
}

/**
 * Classifies the move from the account's plan to `planId`. `personal` is a plan
 * that a team member would use only after leaving the team.
 *
 * @returns {'none' | 'scheduled' | 'leaveTeam' | 'personal' | 'cancel' | 'downgrade' | 'upgrade'}
 */
export function getPlanChange(catalog, account, planId) {
  if (planId === account.plan) {
    return 'none';
  }
  if (usesTeamPlan(account)) {
    return planId === 'free' ? 'leaveTeam' : 'personal';
  }
  if (planId === account.nextPlan) {
    return 'scheduled';
  }
  if (planId === 'free') {
    return 'cancel';
  }
  return getPlanIndex(catalog, planId) < getPlanIndex(catalog, account.plan)
    ? 'downgrade'
    : 'upgrade';
}

/** Returns true when the account's plan is its team owner's subscription. */
export function usesTeamPlan({ plan, role }) {
  return plan === 'business' && role === 'member';
}
