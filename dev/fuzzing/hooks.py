"""Gives generated requests the ids, files and credentials that a schema cannot describe."""

import base64
import os
import uuid
from collections import Counter

import requests
import schemathesis

# One in this many valid requests keeps its generated values, and so reaches the error paths.
UNMODIFIED_REQUEST_INTERVAL = 4

valid_request_counts = Counter()
session = requests.Session()
# The fixture server is on loopback, so proxy variables must not apply.
session.trust_env = False


def needs_fixture(case):
    # A stateful request must keep the account and ids of its earlier steps.
    if not case.meta.generation.mode.is_positive or case.meta.phase.name == "stateful":
        return False
    valid_request_counts[case.operation.label] += 1
    return valid_request_counts[case.operation.label] % UNMODIFIED_REQUEST_INTERVAL != 0


def create_fixture(operation_id):
    """Returns None if `fixtures.js` has no entry for `operation_id`."""
    response = session.post(f"{os.environ['FIXTURE_URL']}/{operation_id}")
    if response.status_code == 404:
        return None
    response.raise_for_status()
    return response.json()


def replace_fields(body, fixture):
    """Keeps an optional field absent or null if it was generated so."""
    fields = fixture.get("body", {})
    return body | {name: value for name, value in fields.items() if body.get(name) is not None}


def apply_fixture(fixture, case, request_options):
    def set_headers(request):
        request.headers["Authorization"] = f"Bearer {fixture['token']}"
        request.headers["Idempotency-Key"] = str(uuid.uuid4())
        return request

    # The configured Authorization header would override one in `case.headers`.
    request_options["auth"] = set_headers
    if "path" in fixture:
        case.path_parameters = case.path_parameters | fixture["path"]
    if "file" in fixture:
        # Schemathesis would classify a modified `case.body` that holds bytes as invalid.
        request_options["data"] = replace_fields(case.body, fixture) | {"file": None}
        request_options["files"] = {"file": base64.b64decode(fixture["file"])}
    elif "body" in fixture:
        case.body = replace_fields(case.body, fixture)


@schemathesis.hook
def before_call(context, case, kwargs):
    if needs_fixture(case):
        fixture = create_fixture(case.operation.definition.raw["operationId"])
        if fixture:
            apply_fixture(fixture, case, kwargs)
