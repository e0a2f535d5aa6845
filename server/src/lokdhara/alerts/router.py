from fastapi import APIRouter

from lokdhara.auth import create_publish_router

router = APIRouter(tags=["alerts"])
publish_router = create_publish_router()
