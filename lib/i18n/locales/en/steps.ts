export const steps = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  close: 'Close and keep the draft',
  draftSaved: 'Saved as a draft',
  editSection: 'Edit: {{title}}',
  backToReview: 'Back to review',
  startOver: 'Start over',
  startOverTitle: 'Start over?',
  startOverMessage: 'Everything you’ve entered in this draft will be deleted.',
  discardDraft: 'Delete draft',
};
