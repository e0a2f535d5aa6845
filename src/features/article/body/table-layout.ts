export type TableCell<Content> = {
  content: Content;
  text: string;
  columnSpan: number;
  rowSpan: number;
};

/** `content` is null where a cell from a row above continues, or where a row is short. */
export type PlacedCell<Content> = { content: Content | null; widthEm: number };

const AVERAGE_CHARACTER_WIDTH_EM = 0.62;
const CELL_PADDING_EM = 2;
const COLUMN_WIDTH_EM = { minimum: 4, maximum: 14 };
const MAXIMUM_COLUMN_SPAN = 50;

/** Gives every cell a width, so that the columns of separately laid out rows line up. */
export function layOutTable<Content>(rows: TableCell<Content>[][]): PlacedCell<Content>[][] {
  const grid = createGrid(rows);
  const columnCount = Math.max(0, ...grid.map((slots) => slots.length));
  const columnWidths = Array.from({ length: columnCount }, (_, column) =>
    getColumnWidth(grid.map((slots) => slots[column])),
  );

  return grid.map((slots, rowIndex) => {
    const placedCells: PlacedCell<Content>[] = [];
    columnWidths.forEach((widthEm, column) => {
      const cell = slots[column];
      const previousCell = placedCells.at(-1);
      if (cell && previousCell && cell === slots[column - 1]) previousCell.widthEm += widthEm;
      else
        placedCells.push({
          content: cell && rows[rowIndex]?.includes(cell) ? cell.content : null,
          widthEm,
        });
    });
    return placedCells;
  });
}

/** Returns the cell that covers each column of each row. */
function createGrid<Cell extends TableCell<unknown>>(rows: Cell[][]): (Cell | undefined)[][] {
  const grid = rows.map((): (Cell | undefined)[] => []);
  rows.forEach((cells, rowIndex) => {
    let column = 0;
    for (const cell of cells) {
      while (grid[rowIndex]?.[column]) column += 1;
      const endColumn = column + Math.min(cell.columnSpan, MAXIMUM_COLUMN_SPAN);
      for (const slots of grid.slice(rowIndex, rowIndex + cell.rowSpan)) {
        slots.length = Math.max(slots.length, endColumn);
        slots.fill(cell, column, endColumn);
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
