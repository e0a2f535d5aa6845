export type TableCell<Content> = {
  content: Content;
  text: string;
  columnSpan: number;
  rowSpan: number;
};

/** `content` is null where a cell from a row above continues, or where a row is short. */
export type SizedCell<Content> = { content: Content | null; widthEm: number };

const AVERAGE_CHARACTER_WIDTH_EM = 0.62;
const CELL_PADDING_EM = 2;
const COLUMN_WIDTH_EM = { minimum: 4, maximum: 14 };
const MAXIMUM_COLUMN_SPAN = 50;

/** Gives every cell a width, so that the columns of separately laid out rows line up. */
export function layOutTable<Content>(rows: TableCell<Content>[][]): SizedCell<Content>[][] {
  const grid = createGrid(rows);
  const columnCount = Math.max(0, ...grid.map((slots) => slots.length));
  const columnWidths = Array.from({ length: columnCount }, (_, columnIndex) =>
    getColumnWidth(grid.map((slots) => slots[columnIndex])),
  );

  return grid.map((slots, rowIndex) => {
    const sizedCells: SizedCell<Content>[] = [];
    columnWidths.forEach((widthEm, columnIndex) => {
      const cell = slots[columnIndex];
      const previousCell = sizedCells.at(-1);
      if (cell && previousCell && cell === slots[columnIndex - 1]) previousCell.widthEm += widthEm;
      else
        sizedCells.push({
          content: cell && rows[rowIndex]?.includes(cell) ? cell.content : null,
          widthEm,
        });
    });
    return sizedCells;
  });
}

/** Returns the cell that covers each column of each row. */
function createGrid<Cell extends TableCell<unknown>>(rows: Cell[][]): (Cell | undefined)[][] {
  const grid = rows.map((): (Cell | undefined)[] => []);
  rows.forEach((cells, rowIndex) => {
    let columnIndex = 0;
    for (const cell of cells) {
      while (grid[rowIndex]?.[columnIndex]) columnIndex += 1;
      const endIndex = columnIndex + Math.min(cell.columnSpan, MAXIMUM_COLUMN_SPAN);
      for (const slots of grid.slice(rowIndex, rowIndex + cell.rowSpan)) {
        slots.length = Math.max(slots.length, endIndex);
        slots.fill(cell, columnIndex, endIndex);
      }
    }
  });
  return grid;
}

function getColumnWidth(cells: (TableCell<unknown> | undefined)[]): number {
  const characterCount = Math.max(
    ...cells.map((cell) => (cell ? cell.text.length / cell.columnSpan : 0)),
  );
  const widthEm = characterCount * AVERAGE_CHARACTER_WIDTH_EM + CELL_PADDING_EM;
  return Math.min(Math.max(widthEm, COLUMN_WIDTH_EM.minimum), COLUMN_WIDTH_EM.maximum);
}
