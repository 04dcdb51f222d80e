import io
import struct
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, TiffTags
from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.claims.attachments import MAX_ATTACHMENT_COUNT, MAX_FILE_SIZE_BYTES
from tercet.claims.models import ClaimStatus
from tercet.claims.receipt_files import convert_receipt
from tests.factories.users import create_admin, create_doctor

PDF_CONTENT = b"%PDF-1.7\nparking receipt\n%%EOF"


def encode_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def convert_and_decode(image, image_format, **options):
    receipt = convert_receipt("receipt", encode_image(image, image_format, **options))
    return Image.open(io.BytesIO(receipt.content))


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]


@pytest.fixture
def upload_file(doctor_client, draft):
    async def upload_file(
        content=PDF_CONTENT, file_name="parking.pdf", claim=draft, **data
    ):
        return await doctor_client.post(
            f"/claims/{claim.id}/attachments",
            files={"file": (file_name, content)},
            data=data,
        )

    return upload_file


@pytest.fixture
async def attachment_path(upload_file, draft):
    (attachment,) = (await upload_file()).json()["attachments"]
    return f"/claims/{draft.id}/attachments/{attachment['id']}"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_image_is_accepted_by_content_and_stored_as_jpeg(
    upload_file, image_format
):
    content = encode_image(Image.new("RGB", (64, 32)), image_format)

    response = await upload_file(content, "../café.txt")

    (attachment,) = response.json()["attachments"]
    assert (attachment["fileName"], attachment["mediaType"]) == (
        "café.jpg",
        "image/jpeg",
    )


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_photo_is_upright_and_has_no_metadata(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    stored = convert_and_decode(
        Image.new("RGB", (64, 32)), image_format, exif=exif.tobytes()
    )

    assert (stored.size, dict(stored.getexif())) == ((32, 64), {})


def test_photo_with_a_mistyped_exif_tag_is_upright():
    header = struct.pack("<6s4sIH", b"Exif", b"II*", 8, 2)
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
    resolution = struct.pack(
        "<HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72"
    )
    exif = header + orientation + resolution + bytes(4)

    stored = convert_and_decode(Image.new("RGB", (64, 32)), "JPEG", exif=exif)

    assert stored.size == (32, 64)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_with_unreadable_exif_is_accepted(image_format):
    stored = convert_and_decode(
        Image.new("RGB", (64, 32)), image_format, exif=b"Exif\0\0not a TIFF header"
    )

    assert stored.size == (64, 32)


@pytest.mark.parametrize(
    ("mode", "colour", "expected_level"), [("RGBA", 0, 255), ("I;16", 32768, 128)]
)
def test_transparent_and_16_bit_images_stay_legible(mode, colour, expected_level):
    stored = convert_and_decode(Image.new(mode, (8, 8), colour), "PNG")

    assert stored.getpixel((4, 4)) == (expected_level,) * 3


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((6000, 4000), (3000, 2000)),
        ((600, 8000), (600, 8000)),
        ((1, 80000), (1, 16000)),
    ],
)
def test_image_is_reduced_by_area(size, expected_size):
    assert convert_and_decode(Image.new("1", size), "PNG").size == expected_size


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (lambda: b"", (422, "unsupported_file_type")),
        (lambda: b"<svg></svg>", (422, "unsupported_file_type")),
        (
            lambda: encode_image(Image.new("P", (8, 8)), "GIF"),
            (422, "unsupported_file_type"),
        ),
        (
            lambda: encode_image(Image.linear_gradient("L"), "JPEG")[:-500],
            (422, "damaged_file"),
        ),
        (
            lambda: encode_image(Image.new("1", (10001, 10000)), "PNG"),
            (413, "image_too_large"),
        ),
        (lambda: PDF_CONTENT.ljust(MAX_FILE_SIZE_BYTES + 1), (413, "file_too_large")),
    ],
    ids=["empty", "SVG", "GIF", "truncated", "over 100 megapixels", "over 20 MB"],
)
async def test_unacceptable_file_is_refused(
    upload_file, settings, create_content, expected
):
    response = await upload_file(create_content(), "receipt.jpg")

    assert (response.status_code, response.json()["code"]) == expected
    assert list_stored_files(settings) == []


async def test_file_of_exactly_20_mb_is_accepted(upload_file):
    response = await upload_file(PDF_CONTENT.ljust(MAX_FILE_SIZE_BYTES))

    assert response.status_code == 201


async def test_eleventh_file_is_refused(upload_file):
    for _ in range(MAX_ATTACHMENT_COUNT):
        await upload_file()

    response = await upload_file()

    assert response.json()["code"] == "too_many_attachments"


async def test_retried_upload_succeeds_and_stores_no_second_file(upload_file, settings):
    attachment_id = str(uuid4())
    await upload_file(id=attachment_id)

    response = await upload_file(id=attachment_id)

    assert [item["id"] for item in response.json()["attachments"]] == [attachment_id]
    assert len(list_stored_files(settings)) == 1


async def test_id_of_another_claims_attachment_is_refused(
    upload_file, add_claim, settings
):
    attachment_id = str(uuid4())
    await upload_file(id=attachment_id, claim=await add_claim(ClaimStatus.DRAFT))

    response = await upload_file(id=attachment_id)

    assert response.json()["code"] == "attachment_already_exists"
    assert len(list_stored_files(settings)) == 1


async def test_file_is_encrypted_under_generated_name(upload_file, settings):
    await upload_file()

    (path,) = list_stored_files(settings)
    assert "parking" not in path.name
    assert b"parking" not in path.read_bytes()


async def test_payer_read_is_served_and_audited(
    session, admin_client, submit_claim, draft, attachment_path, admin
):
    await submit_claim(draft)

    response = await admin_client.get(attachment_path)

    assert response.content == PDF_CONTENT
    assert response.headers["Content-Type"] == "application/pdf"
    actions = await session.scalars(
        select(AuditEntry.action).where(AuditEntry.actor_id == admin.id)
    )
    assert actions.all() == ["claim.receiptViewed"]


async def test_payer_cannot_read_receipt_of_draft(admin_client, attachment_path):
    response = await admin_client.get(attachment_path)

    assert response.status_code == 404


@pytest.mark.parametrize("create_user", [create_doctor, create_admin])
async def test_unrelated_user_cannot_read_receipt(
    session, create_client, submit_claim, draft, attachment_path, create_user
):
    await submit_claim(draft)

    response = await create_client(await create_user(session)).get(attachment_path)

    assert response.status_code == 404


async def test_submitted_claim_accepts_no_file(upload_file, submit_claim, draft):
    await submit_claim(draft)

    response = await upload_file()

    assert response.json()["code"] == "claim_read_only"


async def test_submitted_claim_keeps_its_files(
    doctor_client, submit_claim, draft, attachment_path
):
    await submit_claim(draft)

    response = await doctor_client.delete(attachment_path)

    assert response.json()["code"] == "claim_read_only"


async def test_removing_attachment_deletes_file(
    doctor_client, attachment_path, settings
):
    await doctor_client.delete(attachment_path)

    assert list_stored_files(settings) == []


@pytest.mark.usefixtures("attachment_path")
async def test_deleting_draft_deletes_files(doctor_client, draft, settings):
    await doctor_client.delete(f"/claims/{draft.id}")

    assert list_stored_files(settings) == []
