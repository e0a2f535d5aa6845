import json
from uuid import uuid4


async def post_feedback(client, **fields):
    """POST a valid draft. Keyword arguments override its JSON fields."""
    defaults = {
        "id": str(uuid4()),
        "type": "bug",
        "message": "The radio stops in tunnels.",
        "appVersion": "1.0.0",
        "device": "Lava Z2, Android 10",
    }
    # json.dumps escapes a lone surrogate, which httpx's encoder rejects.
    return await client.post(
        "/feedback",
        content=json.dumps(defaults | fields),
        headers={"Content-Type": "application/json"},
    )
