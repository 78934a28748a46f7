"""The three networks and the graph that joins them."""
