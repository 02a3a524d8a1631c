use std::sync::LazyLock;

use regex::Regex;

// Both patterns match the whole output: some engines echo the checked text before the verdict.
static QWEN_GUARD_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"^Safety: (?<label>Safe|Unsafe|Controversial)(?:\s+Categories: (?<categories>.+))?(?:\s+Refusal: (?:Yes|No))?$",
    )
    .expect("the pattern is valid")
});
static LLAMA_GUARD_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i)^(?<label>safe|unsafe)\.?(?:\s+(?<categories>S\d+(?:, ?S\d+)*))?$")
        .expect("the pattern is valid")
});

#[derive(Debug, PartialEq)]
pub(super) enum Verdict {
    Passed,
    Flagged,
}

/// Parses the output of a Qwen3Guard or Llama Guard model. Unsafe content passes only when every
/// one of its categories is in `allowed_categories`.
pub(super) fn parse_guard_verdict(output: &str, allowed_categories: &[String]) -> Option<Verdict> {
    let output = output.trim();
    let captures = QWEN_GUARD_PATTERN
        .captures(output)
        .or_else(|| LLAMA_GUARD_PATTERN.captures(output))?;

    let is_allowed = |category: &str| {
        allowed_categories
            .iter()
            .any(|allowed| allowed.trim().eq_ignore_ascii_case(category.trim()))
    };
    let has_only_allowed_categories = captures
        .name("categories")
        .is_some_and(|categories| categories.as_str().split(',').all(is_allowed));

    if captures["label"].eq_ignore_ascii_case("safe") || has_only_allowed_categories {
        Some(Verdict::Passed)
    } else {
        Some(Verdict::Flagged)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn passes_safe_output() {
        for output in [
            "\n\nsafe",
            "Safe.",
            "Safety: Safe\nCategories: None\nRefusal: No",
        ] {
            assert_eq!(
                parse_guard_verdict(output, &[]),
                Some(Verdict::Passed),
                "{output}"
            );
        }
    }

    #[test]
    fn flags_unsafe_and_controversial_output() {
        for output in [
            "unsafe",
            "unsafe\nS1,S10",
            "Safety: Unsafe\nCategories: Violent",
            "Safety: Controversial\nCategories: Suicide & Self-Harm",
        ] {
            assert_eq!(
                parse_guard_verdict(output, &[]),
                Some(Verdict::Flagged),
                "{output}"
            );
        }
    }

    #[test]
    fn passes_when_every_category_is_allowed() {
        let allowed_categories = ["S6".to_owned(), "S8".to_owned()];
        let verdict = parse_guard_verdict("unsafe\nS6,S8", &allowed_categories);
        assert_eq!(verdict, Some(Verdict::Passed));
    }

    #[test]
    fn flags_when_one_category_is_not_allowed() {
        let output = "Safety: Unsafe\nCategories: PII, Violent";
        assert_eq!(
            parse_guard_verdict(output, &["PII".to_owned()]),
            Some(Verdict::Flagged)
        );
    }

    #[test]
    fn rejects_output_that_is_not_only_a_verdict() {
        for output in [
            "",
            "safe to say: echoed text\nunsafe\nS1",
            "I think it is safe",
        ] {
            assert_eq!(parse_guard_verdict(output, &[]), None, "{output}");
        }
    }
}
