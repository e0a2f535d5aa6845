"""Operations of the OpenAPI document, so that these tests also cover routes added later."""

import re

from lokdhara.main import build_routes

OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in build_routes().openapi()["paths"].items()
    for method, operation in operations.items()
}
PUBLISH_ROUTES = [(method, path) for method, path in OPERATIONS if path.startswith("/publish")]
PUBLIC_ROUTES = [route for route in OPERATIONS if route not in PUBLISH_ROUTES]


def fill_path(path):
    return re.sub(r"{\w+}", "any-id", path)
