"""Create the vocabulary of romanised search."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "vocabulary_words",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("skeleton", sa.Text(collation="C"), nullable=False),
        sa.Column("spelling", sa.Text(collation="C"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vocabulary_words")),
    )
    op.create_index(
        op.f("ix_vocabulary_words_skeleton_spelling_expires_at"),
        "vocabulary_words",
        ["skeleton", "spelling", "expires_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_vocabulary_words_skeleton_spelling_expires_at"), table_name="vocabulary_words"
    )
    op.drop_table("vocabulary_words")
