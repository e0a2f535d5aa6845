"""Record who last changed each item, and the digest of an imported item's text."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"

ITEM_TABLE_NAMES = ("articles", "videos", "social_posts")


def upgrade() -> None:
    for table_name in ITEM_TABLE_NAMES:
        op.add_column(
            table_name, sa.Column("origin", sa.Text(), server_default="source", nullable=False)
        )
    op.add_column("import_records", sa.Column("text_digest", sa.Text(), nullable=True))
    op.drop_column("import_records", "refused_image_hosts")


def downgrade() -> None:
    op.add_column(
        "import_records",
        sa.Column("refused_image_hosts", postgresql.JSONB(), server_default="[]", nullable=False),
    )
    op.drop_column("import_records", "text_digest")
    for table_name in ITEM_TABLE_NAMES:
        op.drop_column(table_name, "origin")
