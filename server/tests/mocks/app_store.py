"""The App Store Server API, with a generated certificate chain."""

import base64
import time

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from dev.keys import encode_private_key
from tests.mocks.certificates import create_identity

BUNDLE_ID = "app.lowtide"
ISSUER_ID = "issuer-id"
KEY_ID = "KEY1234567"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def build_marker_extension(oid):
    return x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")


class SigningChain:
    def __init__(
        self,
        root=None,
        *,
        leaf_oid=LEAF_OID,
        intermediate_oid=INTERMEDIATE_OID,
        is_intermediate_ca=True,
        leaf_expires_in_days=365,
    ):
        self.root = root or create_identity("Root", is_ca=True)
        self.intermediate = create_identity(
            "Intermediate",
            issuer=self.root,
            is_ca=is_intermediate_ca,
            extensions=[build_marker_extension(intermediate_oid)],
        )
        self.leaf = create_identity(
            "Leaf",
            issuer=self.intermediate,
            extensions=[build_marker_extension(leaf_oid)],
            expires_in_days=leaf_expires_in_days,
        )

    def sign_payload(self, payload):
        x5c = [
            base64.b64encode(identity.certificate.public_bytes(Encoding.DER)).decode()
            for identity in (self.leaf, self.intermediate, self.root)
        ]
        payload = {"signedDate": int(time.time() * 1000)} | payload
        return jwt.encode(payload, self.leaf.private_key, "ES256", {"x5c": x5c})


class AppStoreMock:
    """Holds one purchase. Tests change `transaction`, `status` and `renewal_info`."""

    def __init__(self):
        self.chain = SigningChain()
        self.transaction = None
        self.status = 1
        self.renewal_info = {}
        self.scripted_response = None
        self._api_key = ec.generate_private_key(ec.SECP256R1())
        self.app = FastAPI()
        self.app.add_api_route(
            "/{environment}/inApps/v1/{resource}/{transaction_id}", self._get_resource
        )

    def configure_settings(self, settings, directory, base_url):
        settings.app_store_base_url = f"{base_url}/Production"
        settings.app_store_sandbox_base_url = f"{base_url}/Sandbox"
        settings.app_store_issuer_id = ISSUER_ID
        settings.app_store_key_id = KEY_ID
        settings.app_store_private_key_file = directory / "api-key.p8"
        settings.app_store_private_key_file.write_text(encode_private_key(self._api_key))
        settings.app_store_root_certificate_file = directory / "root.cer"
        root_certificate = self.chain.root.certificate.public_bytes(Encoding.DER)
        settings.app_store_root_certificate_file.write_bytes(root_certificate)

    def create_purchase(self, product_id, **fields):
        """Record a purchase and return its signed transaction."""
        self.transaction = {
            "transactionId": "1000",
            "originalTransactionId": "1000",
            "bundleId": BUNDLE_ID,
            "productId": product_id,
            "environment": "Production",
            "inAppOwnershipType": "PURCHASED",
        } | fields
        return self.chain.sign_payload(self.transaction)

    def _is_authorized(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        claims = jwt.decode(
            token,
            self._api_key.public_key(),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer=ISSUER_ID,
        )
        return (
            jwt.get_unverified_header(token)["kid"] == KEY_ID
            and claims["bid"] == BUNDLE_ID
            and claims["exp"] - claims["iat"] <= 3600
        )

    async def _get_resource(
        self, environment: str, resource: str, transaction_id: str, request: Request
    ):
        if self.scripted_response:
            return self.scripted_response
        if not self._is_authorized(request):
            return Response(status_code=401)
        transaction = self.transaction
        if (
            transaction is None
            or transaction["environment"] != environment
            or transaction_id
            not in (transaction["transactionId"], transaction["originalTransactionId"])
        ):
            return JSONResponse({"errorCode": 4040010, "errorMessage": "Not found."}, 404)
        signed_transaction = self.chain.sign_payload(transaction)
        if resource == "transactions":
            return {"signedTransactionInfo": signed_transaction}
        latest = {
            "originalTransactionId": transaction["originalTransactionId"],
            "status": self.status,
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": self.chain.sign_payload(self.renewal_info),
        }
        return {"data": [{"subscriptionGroupIdentifier": "200", "lastTransactions": [latest]}]}
