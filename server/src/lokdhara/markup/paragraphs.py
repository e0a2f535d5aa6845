"""Grouping of text runs and line breaks into paragraphs."""

from collections.abc import Iterable, Sequence
from itertools import groupby

from lokdhara.markup.nodes import LINE_BREAK, Block, Node, TextRun

# Blocks that are valid only inside a list, a table or a figure.
_DEPENDENT_TAGS = frozenset({"caption", "figcaption", "li", "td", "th", "tr"})


def group_into_blocks(nodes: Iterable[Node]) -> list[Block]:
    """Wrap inline nodes in paragraphs, and unwrap blocks that lack their required parent."""
    blocks: list[Block] = []
    lines: list[list[TextRun]] = [[]]
    for node in nodes:
        if isinstance(node, TextRun):
            lines[-1].append(node)
        elif node is LINE_BREAK:
            lines.append([])
        else:
            # Every enclosing element groups these blocks again, so this case must be cheap.
            if lines[0] or len(lines) > 1:
                blocks += _build_paragraphs(lines)
                lines = [[]]
            blocks += group_into_blocks(node.children) if node.tag in _DEPENDENT_TAGS else [node]
    return blocks + _build_paragraphs(lines)


def group_compactly(nodes: Iterable[Node]) -> Sequence[Node]:
    """Group the content of a list item, cell or caption, where a lone paragraph needs no `p`."""
    blocks = group_into_blocks(nodes)
    return blocks[0].children if len(blocks) == 1 and blocks[0].tag == "p" else blocks


def _build_paragraphs(lines: list[list[TextRun]]) -> list[Block]:
    """Join consecutive lines with `br`. An empty line ends a paragraph."""
    paragraphs = []
    for has_text, paragraph_lines in groupby(map(_trim_line, lines), key=bool):
        if has_text:
            nodes: list[Node] = []
            for line in paragraph_lines:
                nodes += [*line, LINE_BREAK]
            paragraphs.append(Block("p", nodes[:-1]))
    return paragraphs


def _trim_line(runs: list[TextRun]) -> list[TextRun]:
    """Remove whitespace at both ends of a line, and where one run's follows another's."""
    trimmed: list[TextRun] = []
    for run in runs:
        follows_whitespace = not trimmed or trimmed[-1].text[-1].isspace()
        if text := run.text.lstrip() if follows_whitespace else run.text:
            trimmed.append(TextRun(text, run.marks))
    if trimmed:
        last_run = trimmed.pop()
        if text := last_run.text.rstrip():
            trimmed.append(TextRun(text, last_run.marks))
    return trimmed
