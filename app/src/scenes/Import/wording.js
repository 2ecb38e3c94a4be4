import { formatCount } from '../../utils/format';

const cases = (count) => formatCount(count, 'case');

const STANDINGS = {
  running: ({ createdCount }) => `Importing: ${cases(createdCount)} so far`,
  done: ({ createdCount }) => (createdCount > 0 ? `${cases(createdCount)} imported` : 'Nothing new to import'),
  undoing: ({ undoneCount }) => `Undoing: ${cases(undoneCount)} so far`,
  undone: ({ undoneCount }) => `Undone: ${cases(undoneCount)} moved to the trash`,
};

export const describeImport = (record) => STANDINGS[record.state](record);
