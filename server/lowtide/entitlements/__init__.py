"""Store purchases and the premium access that they grant."""
