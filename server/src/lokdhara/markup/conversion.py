"""Conversion of a parsed tree into normalised blocks. Only known attributes are carried over."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from lxml.html import HtmlElement

from lokdhara.markup.embeds import convert_embed, is_invisible_frame
from lokdhara.markup.images import get_image_attributes, is_figure, is_figure_caption
from lokdhara.markup.nodes import (
    LINE_BREAK,
    Block,
    Mark,
    Node,
    TextRun,
    exclude_blocks,
    select_blocks,
)
from lokdhara.markup.paragraphs import group_compactly, group_into_blocks
from lokdhara.markup.parsing import (
    BLANK_LINE,
    BLOCK_LEVEL_TAGS,
    get_integer_attribute,
    remove_invalid_characters,
)
from lokdhara.markup.tables import convert_table
from lokdhara.markup.text import get_emoji_text
from lokdhara.markup.urls import resolve_link_url

# The headline is the article's only h1.
_HEADING_TAGS = {"h1": "h2", "h2": "h2", "h3": "h3", "h4": "h4", "h5": "h4", "h6": "h4"}
_MARK_TAGS = {
    **dict.fromkeys(("b", "dt", "strong", "summary"), "strong"),
    **dict.fromkeys(("cite", "em", "i"), "em"),
    **dict.fromkeys(("code", "kbd", "samp", "tt"), "code"),
    "sub": "sub",
    "sup": "sup",
}
# A lone no-break space is intentional, as in "Rs&nbsp;500"; a sequence is indentation.
_COLLAPSIBLE_WHITESPACE = re.compile(r"\s{2,}|[^\S\xa0]")
# Word processors join whole sentences with no-break spaces, which cannot wrap on a phone.
_NO_BREAK_CHAIN = re.compile(r"\xa0(?:\S+\xa0)+")


@dataclass(frozen=True)
class _Context:
    base_url: str
    image_sources: Mapping[HtmlElement, str]
    marks: tuple[Mark, ...] = ()


def convert_body(
    body: HtmlElement, *, base_url: str, image_sources: Mapping[HtmlElement, str]
) -> list[Block]:
    """Return the blocks of `body`. An `img` that is not in `image_sources` is left out."""
    context = _Context(base_url=base_url, image_sources=image_sources)
    nodes = _convert_bare_text(body.text, context)
    for child in body:
        nodes += _convert_element(child, context)
        nodes += _convert_bare_text(child.tail, context)
    return group_into_blocks(nodes)


def _convert_bare_text(text: str | None, context: _Context) -> list[Node]:
    """Convert text outside any element, where a blank line separates paragraphs."""
    first_part, *other_parts = BLANK_LINE.split(text or "")
    nodes = _convert_text(first_part, context)
    for part in other_parts:
        nodes += [LINE_BREAK, LINE_BREAK, *_convert_text(part, context)]
    return nodes


def _convert_text(text: str | None, context: _Context) -> list[Node]:
    if not text:
        return []
    collapsed_text = _COLLAPSIBLE_WHITESPACE.sub(" ", remove_invalid_characters(text))
    wrappable_text = _NO_BREAK_CHAIN.sub(
        lambda match: match[0].replace("\xa0", " "), collapsed_text
    )
    return [TextRun(wrappable_text, context.marks)]


def _convert_element(element: HtmlElement, context: _Context) -> Sequence[Node]:
    if is_invisible_frame(element):
        return []
    if embed := convert_embed(element, base_url=context.base_url):
        return [embed]
    match element.tag:
        case "iframe":
            return []
        case "br":
            return [LINE_BREAK]
        case "hr":
            return [Block("hr")]
        case "img":
            return _convert_image(element, context)
        case "pre":
            return _convert_preformatted(element)

    inner_context = _add_mark(element, context)
    children = _convert_text(element.text, inner_context)
    for child in element:
        children += _convert_element(child, inner_context)
        children += _convert_text(child.tail, inner_context)
    return _wrap_children(element, children, context)


def _add_mark(element: HtmlElement, context: _Context) -> _Context:
    tag = str(element.tag)
    if tag in _MARK_TAGS:
        mark = Mark(_MARK_TAGS[tag])
    elif tag == "a" and (
        url := resolve_link_url(element.get("href", ""), base_url=context.base_url)
    ):
        mark = Mark("a", {"href": url})
    else:
        return context
    outer_marks = (outer for outer in context.marks if outer.tag != mark.tag)
    return replace(context, marks=(*outer_marks, mark))


def _wrap_children(element: HtmlElement, children: list[Node], context: _Context) -> Sequence[Node]:
    """Return what replaces `element`, given its converted `children`."""
    if is_figure(element):
        return _convert_figure(element, children)
    if is_figure_caption(element):
        return [Block("figcaption", children)]
    match tag := str(element.tag):
        case "table":
            return convert_table(element, children)
        case "ol" | "ul":
            return _convert_list(element, children)
        case "caption" | "li" | "tr":
            return [Block(tag, children)]
        case "td" | "th":
            return [Block(tag, children, _copy_integer_attributes(element, "colspan", "rowspan"))]
        case "blockquote":
            blocks = group_into_blocks(children)
            return [Block(tag, blocks)] if blocks else []
        case "q":
            return [TextRun("“", context.marks), *children, TextRun("”", context.marks)]
        case _ if tag in _HEADING_TAGS:
            return [
                replace(block, tag=_HEADING_TAGS[tag]) if block.tag == "p" else block
                for block in group_into_blocks(children)
            ]
        case _ if tag in BLOCK_LEVEL_TAGS:
            # An empty line on each side ends the adjacent paragraphs.
            return [LINE_BREAK, LINE_BREAK, *children, LINE_BREAK, LINE_BREAK]
        case _:
            return children


def _convert_image(image: HtmlElement, context: _Context) -> Sequence[Node]:
    if source := context.image_sources.get(image):
        return [Block("img", attributes=get_image_attributes(image, source=source))]
    return _convert_text(get_emoji_text(image) or " ", context)


def _convert_preformatted(element: HtmlElement) -> list[Block]:
    parts = element.xpath(".//text() | .//br")
    text = "".join(part if isinstance(part, str) else "\n" for part in parts)
    text = remove_invalid_characters(text).lstrip("\r\n").rstrip()
    return [Block("pre", [TextRun(text)])] if text else []


def _convert_figure(element: HtmlElement, children: list[Node]) -> list[Block]:
    """Keep `figure` only with a caption. The caption of content that was left out is dropped."""
    content = group_into_blocks(exclude_blocks(children, "figcaption"))
    caption = group_compactly(select_blocks(children, "figcaption"))
    has_only_caption = all(map(is_figure_caption, element))
    if caption and (content or has_only_caption):
        return [Block("figure", [*content, Block("figcaption", caption)])]
    return content


def _convert_list(element: HtmlElement, children: list[Node]) -> list[Block]:
    # Content between items, typically a nested list, belongs to the preceding item.
    item_contents: list[list[Node]] = [[]]
    for node in children:
        if isinstance(node, Block) and node.tag == "li":
            item_contents.append([])
        item_contents[-1].append(node)
    items = [Block("li", content) for content in map(group_compactly, item_contents) if content]
    attributes = _copy_integer_attributes(element, "start")
    return [Block(str(element.tag), items, attributes)] if items else []


def _copy_integer_attributes(element: HtmlElement, *names: str) -> dict[str, str]:
    """Return those of the attributes `names` whose value is above the default of 1."""
    values = {name: get_integer_attribute(element, name) or 1 for name in names}
    return {name: str(value) for name, value in values.items() if value > 1}
