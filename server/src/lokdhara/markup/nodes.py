"""The normalised document tree and its serialisation."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from html import escape
from itertools import groupby


@dataclass(frozen=True, slots=True)
class Mark:
    """An inline element, such as `strong` or `a`, that applies to a text run."""

    tag: str
    attributes: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class TextRun:
    """Text with its marks, outermost first. Flat runs can be split at any point."""

    text: str
    marks: tuple[Mark, ...] = ()


@dataclass(frozen=True, slots=True)
class Block:
    tag: str
    children: Sequence["Node"] = ()
    attributes: Mapping[str, str] = field(default_factory=dict)


Node = TextRun | Block

LINE_BREAK = Block("br")

_VOID_TAGS = frozenset({"br", "hr", "img"})


def select_blocks(nodes: Iterable[Node], *tags: str) -> list[Block]:
    return [node for node in nodes if isinstance(node, Block) and node.tag in tags]


def exclude_blocks(nodes: Iterable[Node], *tags: str) -> list[Node]:
    return [node for node in nodes if not (isinstance(node, Block) and node.tag in tags)]


def render_nodes(nodes: Iterable[Node], *, mark_index: int = 0) -> str:
    """Serialise `nodes`. Adjacent runs that share the mark at `mark_index` share its element."""
    parts: list[str] = []
    for mark, group in groupby(nodes, key=lambda node: _get_mark(node, mark_index)):
        if mark is not None:
            parts.append(_render_element(mark, render_nodes(group, mark_index=mark_index + 1)))
            continue
        for node in group:
            if isinstance(node, TextRun):
                parts.append(escape(node.text))
            else:
                parts.append(_render_element(node, render_nodes(node.children)))
    return "".join(parts)


def _get_mark(node: Node, index: int) -> Mark | None:
    return node.marks[index] if isinstance(node, TextRun) and index < len(node.marks) else None


def _render_element(element: Block | Mark, content: str) -> str:
    attributes = "".join(f' {name}="{escape(value)}"' for name, value in element.attributes.items())
    start_tag = f"<{element.tag}{attributes}>"
    return start_tag if element.tag in _VOID_TAGS else f"{start_tag}{content}</{element.tag}>"
