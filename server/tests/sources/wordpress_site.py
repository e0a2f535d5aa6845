"""A stand-in for the REST routes of WordPress 6.1 that the importer calls."""

from math import ceil

from tests.http_server import Reply


def build_error(status, code):
    return {"code": code, "message": "Refused.", "data": {"status": status}}


class WordPressSite:
    def __init__(self, http_server, *, path=""):
        self.url = http_server.get_url(path + "/")
        self.posts_path = f"{path}/wp-json/wp/v2/posts"
        self.posts = {}
        self.categories = []
        # Rendering one of these posts is a PHP fatal error.
        self.failing_post_ids = set()
        self.sends_page_count = True
        self._http_server = http_server
        http_server.set_handler(self.posts_path, self._list_posts)
        http_server.set_handler(
            f"{path}/wp-json/wp/v2/categories",
            lambda request: self._build_page(self.categories, request.query),
        )

    def publish_post(self, post_id, *, title="Canal opens", **fields):
        self.posts[post_id] = {
            "id": post_id,
            "date_gmt": "2026-03-14T04:30:00",
            "modified_gmt": "2026-03-14T04:30:00",
            "link": f"{self.url}?p={post_id}",
            "title": {"rendered": title},
            "content": {"rendered": "<p>Water reached five villages.</p>\n", "protected": False},
            "excerpt": {"rendered": "<p>Water reached [&hellip;]</p>\n", "protected": False},
            "categories": [1],
            **fields,
        }
        self._http_server.set_handler(
            f"{self.posts_path}/{post_id}", lambda _request: self._get_post(post_id)
        )

    def remove_post(self, post_id, *, status=401, code="rest_forbidden"):
        del self.posts[post_id]
        self.refuse_post_url(post_id, status=status, code=code)

    def refuse_post_url(self, post_id, *, status=401, code="rest_forbidden"):
        self._http_server.set_reply(
            f"{self.posts_path}/{post_id}", status=status, json=build_error(status, code)
        )

    def _get_post(self, post_id):
        if post_id in self.failing_post_ids:
            return Reply(status=500)
        return Reply(json=self.posts[post_id])

    def _list_posts(self, request):
        posts = sorted(self.posts.values(), key=lambda post: post["date_gmt"], reverse=True)
        if "after" in request.query:
            posts = [post for post in posts if post["date_gmt"] > request.query["after"]]
        if "include" in request.query:
            post_ids = set(map(int, request.query["include"].split(",")))
            if post_ids & self.failing_post_ids:
                return Reply(status=500)
            posts = [post for post in posts if post["id"] in post_ids]
        return self._build_page(posts, request.query)

    def _build_page(self, values, query):
        page_number, page_size = int(query.get("page", 1)), int(query.get("per_page", 10))
        page_count = ceil(len(values) / page_size)
        if page_size > 100:
            return Reply(status=400, json=build_error(400, "rest_invalid_param"))
        if values and page_number > page_count:
            return Reply(status=400, json=build_error(400, "rest_post_invalid_page_number"))
        field_names = query["_fields"].split(",")
        return Reply(
            json=[
                {name: value[name] for name in field_names if name in value}
                for value in values[(page_number - 1) * page_size : page_number * page_size]
            ],
            headers={"X-WP-TotalPages": str(page_count)} if self.sends_page_count else {},
        )
