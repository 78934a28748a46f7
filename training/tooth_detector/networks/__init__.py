"""The two networks and the graph that joins them."""
