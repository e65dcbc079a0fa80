"""Optional accounts, signed in with an emailed code."""
