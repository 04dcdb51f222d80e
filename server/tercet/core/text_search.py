"""Substring search that ignores case, accents and word order."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, true


def build_text_match(
    column: SQLColumnExpression[str], query: str
) -> ColumnElement[bool]:
    """Match rows whose `column` contains every word of `query`.

    A trigram index on fold_text(column) serves this condition.
    """
    # Wildcards are escaped after folding, which can itself produce them.
    patterns = [
        func.regexp_replace(func.fold_text(word), r"[\\%_]", r"\\\&", "g", type_=Text)
        for word in query.split()
    ]
    folded_column = func.fold_text(column, type_=Text)
    return and_(true(), *map(folded_column.contains, patterns))
