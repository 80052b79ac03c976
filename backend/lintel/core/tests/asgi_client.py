from dataclasses import dataclass


@dataclass
class AsgiResponse:
    status: int
    headers: dict
    body: bytes
    unread_chunk_count: int


async def read_body_and_respond(scope, receive, send):
    """An application that, like Django, reads the whole body and stays silent after a disconnect."""
    while (message := await receive()).get("more_body"):
        pass
    if message["type"] == "http.request":
        await send({"type": "http.response.start", "status": 200, "headers": []})
        await send({"type": "http.response.body", "body": b""})


async def call_application(application, path="/", headers=None, chunks=(b"",), client_address="127.0.0.1"):
    unread_chunks, messages = list(chunks), []
    path, _, query = path.partition("?")
    scope = {
        "type": "http",
        "method": "POST",
        "path": path,
        "query_string": query.encode(),
        "client": (client_address, 1),
        "headers": [(name.encode(), value.encode()) for name, value in (headers or {}).items()],
    }

    async def receive_message():
        return {"type": "http.request", "body": unread_chunks.pop(0), "more_body": bool(unread_chunks)}

    async def send_message(message):
        messages.append(message)

    await application(scope, receive_message, send_message)
    start, body = messages
    return AsgiResponse(start["status"], dict(start["headers"]), body["body"], len(unread_chunks))
