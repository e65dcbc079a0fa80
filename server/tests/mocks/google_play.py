"""The purchases resources of the Google Play Developer API."""

from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from tests.mocks.google_oauth import GoogleOAuthMock

PREFIX = "/androidpublisher/v3/applications/app.lowtide/purchases"


def build_error_response(status_code, reason):
    errors = [{"domain": "androidpublisher", "reason": reason, "message": reason}]
    return JSONResponse({"error": {"code": status_code, "errors": errors}}, status_code)


class GooglePlayMock:
    """`products` and `subscriptions` hold the API's resources by purchase token."""

    def __init__(self):
        self.oauth = GoogleOAuthMock("https://www.googleapis.com/auth/androidpublisher")
        self.products = {}
        self.subscriptions = {}
        self.scripted_response = None
        self.accepts_acknowledgements = True
        self.acknowledged_tokens = []
        self.app = FastAPI()
        self.app.include_router(self.oauth.router)
        self.app.get(PREFIX + "/products/{product_id}/tokens/{token}")(self._get_product)
        self.app.get(PREFIX + "/subscriptionsv2/tokens/{token}")(self._get_subscription)
        self.app.post(PREFIX + "/{resource}/{product_id}/tokens/{token}:acknowledge")(
            self._acknowledge_purchase
        )

    def configure_settings(self, settings, directory, base_url):
        settings.google_play_base_url = base_url
        settings.google_play_service_account_file = self.oauth.write_service_account(
            directory / "service-account.json", base_url
        )

    async def _get_product(self, token: str, request: Request):
        return self._find_resource(self.products, token, request)

    async def _get_subscription(self, token: str, request: Request):
        return self._find_resource(self.subscriptions, token, request)

    def _find_resource(self, resources, token, request):
        if not self.oauth.is_authorized(request):
            return build_error_response(401, "authError")
        return (
            self.scripted_response
            or resources.get(token)
            or build_error_response(404, "purchaseTokenNotFound")
        )

    async def _acknowledge_purchase(self, resource: str, token: str, request: Request):
        if not self.oauth.is_authorized(request):
            return build_error_response(401, "authError")
        if not self.accepts_acknowledgements:
            return build_error_response(503, "backendError")
        resources, acknowledged_state = {
            "products": (self.products, 1),
            "subscriptions": (self.subscriptions, "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"),
        }[resource]
        resources[token]["acknowledgementState"] = acknowledged_state
        self.acknowledged_tokens.append(token)
        return Response(status_code=204)
