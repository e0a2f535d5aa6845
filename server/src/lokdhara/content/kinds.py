from lokdhara.articles.models import Article
from lokdhara.content.models import PublishedItem
from lokdhara.schemas import ItemKind
from lokdhara.social.models import SocialPost
from lokdhara.videos.models import Video

MODELS_BY_KIND: dict[ItemKind, type[PublishedItem]] = {
    Article.kind: Article,
    Video.kind: Video,
    SocialPost.kind: SocialPost,
}
