export const BRANCH_COLUMN = {
  title: 'common.branch',
  cell: (row, { format }) => format.branch(row.branch_id),
};

/** A column of one field, written by one of `format`'s ways. A zero shows as a dash. */
export const figureColumn = (title, field, way) => ({
  title,
  isFigure: true,
  cell: (row, { format }) => Number(row[field]) !== 0 && format[way](row[field]),
});
