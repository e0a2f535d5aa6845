"""Data tables are kept; layout tables are unwrapped."""

from dataclasses import replace
from itertools import takewhile

from lxml.html import HtmlElement

from lokdhara.markup.nodes import Block, Node, exclude_blocks, select_blocks
from lokdhara.markup.paragraphs import group_compactly, group_into_blocks

_Row = list[Block]


def convert_table(element: HtmlElement, children: list[Node]) -> list[Block]:
    row_blocks = select_blocks(children, "tr")
    rows = [cells for row in row_blocks if (cells := _build_cells(row))]
    if _is_layout_table(element, rows):
        return group_into_blocks(children)

    # As in a browser, content outside the cells is shown before the table.
    stray_nodes = exclude_blocks(children, "tr", "caption")
    for row in row_blocks:
        stray_nodes += exclude_blocks(row.children, "td", "th")

    header_rows = list(takewhile(_is_header_row, rows))
    sections = [
        Block("caption", group_compactly(select_blocks(children, "caption"))),
        Block("thead", [Block("tr", cells) for cells in header_rows]),
        Block("tbody", [Block("tr", cells) for cells in rows[len(header_rows) :]]),
    ]
    table = Block("table", [section for section in sections if section.children])
    return [*group_into_blocks(stray_nodes), table]


def _build_cells(row: Block) -> _Row:
    """Return the cells of `row`, or no cells if all of them are empty."""
    cells = [
        replace(cell, children=group_compactly(cell.children))
        for cell in select_blocks(row.children, "td", "th")
    ]
    return cells if any(cell.children for cell in cells) else []


def _is_header_row(cells: _Row) -> bool:
    return all(cell.tag == "th" for cell in cells)


def _is_layout_table(element: HtmlElement, rows: list[_Row]) -> bool:
    has_one_column = all(sum(bool(cell.children) for cell in cells) == 1 for cells in rows)
    is_media_row = len(rows) == 1 and any(
        select_blocks(cell.children, "figure", "iframe", "img") for cell in rows[0]
    )
    has_inner_table = any(select_blocks(cell.children, "table") for cells in rows for cell in cells)
    return (
        has_one_column or is_media_row or has_inner_table or element.get("role") == "presentation"
    )
