"""Create past publications."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "past_publications",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("kind", "item_id", name=op.f("pk_past_publications")),
    )


def downgrade() -> None:
    op.drop_table("past_publications")
