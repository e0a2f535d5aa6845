"""One poll of a WordPress site: import the differences between its listing and the records."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from http import HTTPStatus

from lokdhara.articles.models import Article
from lokdhara.downloads import SizeLimitError
from lokdhara.resources import Resources
from lokdhara.sources.errors import InvalidItemError
from lokdhara.sources.source import Source
from lokdhara.sources.status import PollResult, SkippedItem, create_skipped_item
from lokdhara.sources.storage import load_revisions, retract_item, store_items
from lokdhara.sources.wordpress.client import JsonObject, WordPressClient, WordPressError
from lokdhara.sources.wordpress.conversion import convert_post, get_revision
from lokdhara.sources.wordpress.schemas import Post, Term

BATCH_SIZE = 50
# A trashed, draft, private or rescheduled post, and a deleted post.
RETRACTION_ERRORS = {
    (HTTPStatus.UNAUTHORIZED, "rest_forbidden"),
    (HTTPStatus.NOT_FOUND, "rest_post_invalid_id"),
}


async def import_wordpress_site(resources: Resources, *, source: Source) -> PollResult:
    client = WordPressClient(http_client=resources.http_client, site_url=source.config.url)
    window_start = resources.clock() - Article.retention
    listed_posts = await client.list_posts(published_after=window_start)
    revisions = await load_revisions(resources, source=source, published_after=window_start)

    listed_guids = {str(post.id) for post in listed_posts}
    missing_ids = [int(guid) for guid in revisions if guid not in listed_guids]
    changed_ids = [
        post.id
        for post in listed_posts
        if revisions.get(str(post.id)) != get_revision(post, source=source)
    ]
    if not missing_ids and not changed_ids:
        return PollResult(item_count=len(listed_posts), skipped_items=[])

    terms = await client.list_categories() if source.config.category_map else []
    importer = _PostImporter(
        resources=resources, source=source, client=client, terms={term.id: term for term in terms}
    )
    if missing_ids and listed_posts:
        await _check_anonymous_access(client, public_post_id=listed_posts[0].id)
    for post_id in missing_ids:
        await importer.import_or_retract_post(post_id)
    for start_index in range(0, len(changed_ids), BATCH_SIZE):
        await importer.import_posts(changed_ids[start_index : start_index + BATCH_SIZE])

    skipped_guids = {item.reference for item in importer.skipped_items}
    return PollResult(
        item_count=len(listed_guids - skipped_guids), skipped_items=importer.skipped_items
    )


async def _check_anonymous_access(client: WordPressClient, *, public_post_id: int) -> None:
    """Raise if a listed post answers 401, as when a cache serves the listing of a locked site."""
    try:
        await client.fetch_post(public_post_id)
    except WordPressError as error:
        if error.status_code == HTTPStatus.UNAUTHORIZED:
            raise


def _can_be_caused_by_one_post(error: SizeLimitError | WordPressError) -> bool:
    """One post with pasted base64 images, or one that PHP cannot render, fails its whole batch."""
    return (
        isinstance(error, SizeLimitError) or error.status_code == HTTPStatus.INTERNAL_SERVER_ERROR
    )


def _is_retraction(error: SizeLimitError | WordPressError) -> bool:
    return (
        isinstance(error, WordPressError) and (error.status_code, error.code) in RETRACTION_ERRORS
    )


@dataclass(frozen=True, kw_only=True)
class _PostImporter:
    resources: Resources
    source: Source
    client: WordPressClient
    terms: Mapping[int, Term]
    skipped_items: list[SkippedItem] = field(default_factory=list)

    async def import_posts(self, post_ids: Sequence[int]) -> None:
        try:
            documents = await self.client.fetch_posts(post_ids)
        except (SizeLimitError, WordPressError) as error:
            if not _can_be_caused_by_one_post(error):
                raise
            for post_id in post_ids:
                await self.import_or_retract_post(post_id)
        else:
            for document in documents:
                await self._store_post(document)

    async def import_or_retract_post(self, post_id: int) -> None:
        try:
            document = await self.client.fetch_post(post_id)
        except (SizeLimitError, WordPressError) as error:
            if _is_retraction(error):
                await retract_item(self.resources, source=self.source, guid=str(post_id))
            else:
                self.skipped_items.append(create_skipped_item(str(post_id), error))
        else:
            await self._store_post(document)

    async def _store_post(self, document: JsonObject) -> None:
        guid = str(document.get("id"))
        try:
            post = Post.model_validate(document)
            if post.is_protected:
                await retract_item(self.resources, source=self.source, guid=guid)
                raise InvalidItemError("the post is password-protected")
            item = convert_post(
                post, source=self.source, terms=self.terms, now=self.resources.clock()
            )
        except ValueError as error:
            self.skipped_items.append(create_skipped_item(guid, error))
        else:
            rejected_items = await store_items(self.resources, source=self.source, items=[item])
            self.skipped_items.extend(rejected_items)
