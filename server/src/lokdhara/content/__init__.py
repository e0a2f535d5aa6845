"""What articles and videos share: visibility, paging, counts, withdrawals and retention."""
