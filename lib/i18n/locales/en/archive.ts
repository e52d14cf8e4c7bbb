export const archive = {
  title: 'Archive',
  search: 'Search by name or number',
  filters: { all: 'All', onTheWay: 'On the way', completed: 'Completed' },
  empty: {
    all: {
      title: 'No saved shipments',
      message: 'Save a shipment and its latest status stays here, even offline.',
    },
    onTheWay: {
      title: 'Nothing on the way',
      message: 'Every shipment that you saved has finished its journey.',
    },
    completed: {
      title: 'Nothing completed yet',
      message: 'Delivered and returned shipments will appear here.',
    },
  },
  showAll: 'Show all',
  trackShipment: 'Track a shipment',
  add: 'Add to archive',
  addByNumber: 'Save a shipment',
  oneNumberOnly: 'Enter one number at a time.',
  saved: 'Saved to your archive',
  removed: 'Removed from your archive',
  label: 'Name',
  optionalLabel: 'Name (optional)',
  labelTitle: 'Name this shipment',
  labelHint: 'Only you can see it.',
  labelPlaceholder: 'Winter boots',
  addLabel: 'Add name',
  editLabel: 'Rename',
};
