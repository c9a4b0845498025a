from app.api import create_api

# Read from OpenAPI, so that a new route is covered without a change to the tests.
ROUTES = [
    (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
]


def get_collections(method):
    """Return the collections that have a `method` route for one record."""
    return [path.split("/")[1] for route_method, path in ROUTES if route_method == method]
