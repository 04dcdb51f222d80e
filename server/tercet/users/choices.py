"""The fixed lists of a doctor's profile, which are also the search filters."""

from enum import StrEnum, auto


class Expertise(StrEnum):
    CAMHS = "camhs"
    LEARNING_DISABILITY = "learningDisability"
    AUTISM = "autism"
    OLDER_ADULTS = "olderAdults"
    FORENSIC = "forensic"
    SUBSTANCE_USE = "substanceUse"
    EATING_DISORDERS = "eatingDisorders"
    PERINATAL = "perinatal"
    GENERAL_ADULT = "generalAdult"
    GENERAL_PRACTICE = "generalPractice"


class Gender(StrEnum):
    FEMALE = "female"
    MALE = "male"
    NON_BINARY = "nonBinary"


class Language(StrEnum):
    ENGLISH = auto()
    BRITISH_SIGN_LANGUAGE = "britishSignLanguage"
    ALBANIAN = auto()
    ARABIC = auto()
    BENGALI = auto()
    BULGARIAN = auto()
    CANTONESE = auto()
    FARSI = auto()
    FRENCH = auto()
    GERMAN = auto()
    GREEK = auto()
    GUJARATI = auto()
    HINDI = auto()
    IGBO = auto()
    ITALIAN = auto()
    KURDISH = auto()
    LITHUANIAN = auto()
    MALAYALAM = auto()
    MANDARIN = auto()
    NEPALI = auto()
    PASHTO = auto()
    POLISH = auto()
    PORTUGUESE = auto()
    PUNJABI = auto()
    ROMANIAN = auto()
    RUSSIAN = auto()
    SINHALA = auto()
    SOMALI = auto()
    SPANISH = auto()
    SWAHILI = auto()
    TAMIL = auto()
    TELUGU = auto()
    TIGRINYA = auto()
    TURKISH = auto()
    UKRAINIAN = auto()
    URDU = auto()
    VIETNAMESE = auto()
    WELSH = auto()
    YORUBA = auto()
