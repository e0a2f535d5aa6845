from lokdhara.auth import create_publish_router

router = create_publish_router()
