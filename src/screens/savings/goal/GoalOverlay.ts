/** The sheets and dialogs of the goal. At most one is open. */
export type GoalOverlay =
  'create' | 'menu' | 'edit' | 'addContribution' | 'contributions' | 'remove';
