import json

import httpx2
from pydantic.alias_generators import to_camel
from websockets.sync.client import connect

from tests.support import factories
from tests.support.servers import TIMEOUT_SECONDS


def get_rows(change_set, collection):
    return change_set["changes"][to_camel(collection.replace("-", "_"))]


def get_row_ids(change_set):
    return {row["id"] for rows in change_set["changes"].values() for row in rows}


def get_error_location(response):
    assert response.status_code == 422
    [error] = response.json()["detail"]
    return ".".join(str(part) for part in error["loc"])


class Device(httpx2.Client):
    """An HTTP client that stands for one installation of the app."""

    def __init__(self, api_url):
        super().__init__(
            base_url=api_url,
            headers={"X-Device-Id": factories.create_id()},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # The test server speaks plain HTTP, and loading root certificates is slow.
            verify=False,
        )

    def store_auth(self, auth):
        self.token, self.user = auth["token"], auth["user"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    def log_in(self, password=factories.PASSWORD):
        return self.post("/auth/login", json={"email": self.user["email"], "password": password})

    def send_raw_json(self, method, path, body):
        """Send JSON that httpx would refuse to encode, such as NaN or a lone surrogate."""
        headers = {"Content-Type": "application/json"}
        return self.request(method, path, content=json.dumps(body), headers=headers)

    def put_row(self, collection, row, **options):
        return self.put(f"/{collection}/{row['id']}", json=row, **options)

    def save_row(self, collection, row):
        """Put a row that must be accepted, and return it as stored."""
        [stored_row] = get_rows(self.put_row(collection, row).raise_for_status().json(), collection)
        return stored_row

    def delete_row(self, collection, row, **parameters):
        return self.delete(f"/{collection}/{row['id']}", params=parameters)

    def push_batch(self, writes):
        return self.post("/sync", json={"writes": writes}).raise_for_status().json()

    def pull_page(self, since=None):
        parameters = {"since": since} if since else {}
        return self.get("/sync", params=parameters).raise_for_status().json()

    def pull_rows(self, collection):
        return get_rows(self.pull_page(), collection)

    def upload_image(self, patient, content=None, **overrides):
        fields = {
            "id": factories.create_id(),
            "patientId": patient["id"],
            "takenAt": factories.INITIAL,
        }
        file = ("photo.jpg", factories.build_image_file() if content is None else content)
        return self.post("/images", data=fields | overrides, files={"file": file})

    def save_image(self, patient, **overrides):
        """Upload an image that must be accepted, and return its row."""
        image_id = self.upload_image(patient, **overrides).raise_for_status().json()["id"]
        return next(row for row in self.pull_rows("images") if row["id"] == image_id)

    def save_row_in_each_collection(self):
        patient = self.save_row("patients", factories.build_patient())
        cycle = self.save_row("cycles", factories.build_cycle(patient))
        session = self.save_row("sessions", factories.build_session(cycle))
        image = self.save_image(patient, sessionId=session["id"])
        rows = {"patients": patient, "cycles": cycle, "sessions": session, "images": image}
        bodies = {
            "rebalancing-records": factories.build_rebalancing_record(session),
            "list-items": factories.build_list_item(),
            "profiles": factories.build_record(id=self.user["id"]),
            "conflicts": factories.build_session_conflict(session),
        }
        return rows | {name: self.save_row(name, body) for name, body in bodies.items()}

    def open_live_connection(self):
        return connect(str(self.base_url.copy_with(scheme="ws", path="/sync/live")), proxy=None)
