import { layOutTable } from './table-layout';

const createCell = (text, spans = {}) => ({
  content: text,
  text,
  columnSpan: 1,
  rowSpan: 1,
  ...spans,
});
const getContents = (row) => row.map(({ content }) => content);

it('gives the cells of a column the same width', () => {
  const rows = layOutTable([[createCell('A')], [createCell('Madhya Pradesh')]]);

  expect(rows[0][0].widthEm).toBe(rows[1][0].widthEm);
});

it('gives a cell the width of the columns that it spans', () => {
  const rows = layOutTable([
    [createCell('Both', { columnSpan: 2 })],
    [createCell('A'), createCell('Rajasthan')],
  ]);

  expect(rows[0]).toEqual([{ content: 'Both', widthEm: rows[1][0].widthEm + rows[1][1].widthEm }]);
});

it('keeps a cell in its column beside one that spans rows', () => {
  const rows = layOutTable([
    [createCell('North', { rowSpan: 2 }), createCell('Punjab')],
    [createCell('Haryana')],
  ]);

  expect(getContents(rows[1])).toEqual([null, 'Haryana']);
});

it('pads a short row', () => {
  const rows = layOutTable([[createCell('A'), createCell('B')], [createCell('C')]]);

  expect(getContents(rows[1])).toEqual(['C', null]);
});
