"""Keep a withdrawal after its item is restored."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "withdrawals", sa.Column("is_lifted", sa.Boolean(), server_default="false", nullable=False)
    )


def downgrade() -> None:
    op.execute("DELETE FROM withdrawals WHERE is_lifted")
    op.drop_column("withdrawals", "is_lifted")
