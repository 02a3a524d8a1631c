//! Joins the lines that the producer wrapped, so that chunks end at sentences, not at margins.

const MIN_WRAPPED_LINE_WIDTH_EM: f64 = 12.0;
const MIN_WRAPPED_LINE_WIDTH_RATIO: f64 = 0.8;
const FONT_SIZE_TOLERANCE: f64 = 0.1;
const SOFT_HYPHEN: char = '\u{00AD}';
const HYPHENS: [char; 3] = ['-', '\u{2010}', SOFT_HYPHEN];
const BULLETS: [char; 4] = ['•', '◦', '▪', '●'];

/// Separates the cells of a table row.
pub const CELL_SEPARATOR: &str = "\t";

pub struct TextLine {
    /// In logical order.
    pub text: String,
    pub width: f64,
    pub font_size: f64,
}

/// Joins `lines` with a space where a line was wrapped, and with a newline elsewhere.
pub fn join_lines(lines: &[TextLine]) -> String {
    let mut text = String::new();
    for (index, line) in lines.iter().enumerate() {
        text.push_str(&line.text);
        let Some(next_line) = lines.get(index + 1) else {
            break;
        };
        let preceding_line = &lines[index.saturating_sub(1)];
        let column_width = preceding_line.width.max(next_line.width);
        if !is_wrapped(line, next_line, column_width) {
            text.push('\n');
        } else if is_hyphenated(line, next_line) {
            text.pop();
        } else {
            text.push(' ');
        }
    }
    text
}

fn is_wrapped(line: &TextLine, next_line: &TextLine, column_width: f64) -> bool {
    line.width >= MIN_WRAPPED_LINE_WIDTH_EM * line.font_size
        && line.width >= MIN_WRAPPED_LINE_WIDTH_RATIO * column_width
        && (next_line.font_size / line.font_size - 1.0).abs() < FONT_SIZE_TOLERANCE
        && !line.text.contains(CELL_SEPARATOR)
        && !next_line.text.contains(CELL_SEPARATOR)
        && !next_line.text.starts_with(BULLETS)
}

fn is_hyphenated(line: &TextLine, next_line: &TextLine) -> bool {
    line.text
        .strip_suffix(HYPHENS)
        .is_some_and(|text| text.ends_with(char::is_alphabetic))
        && next_line.text.starts_with(char::is_lowercase)
}

#[cfg(test)]
mod tests {
    use super::*;

    const COLUMN_WIDTH: f64 = 400.0;

    fn build_line(text: &str, width: f64) -> TextLine {
        TextLine {
            text: text.to_owned(),
            width,
            font_size: 10.0,
        }
    }

    #[test]
    fn joins_wrapped_line_with_space() {
        let lines = [
            build_line("Rent is due", COLUMN_WIDTH),
            build_line("monthly.", 90.0),
        ];

        assert_eq!(join_lines(&lines), "Rent is due monthly.");
    }

    #[test]
    fn ends_paragraph_at_short_line() {
        let lines = [
            build_line("The end.", 200.0),
            build_line("Next topic", COLUMN_WIDTH),
        ];

        assert_eq!(join_lines(&lines), "The end.\nNext topic");
    }

    #[test]
    fn keeps_heading_on_its_own_line() {
        let heading = TextLine {
            font_size: 16.0,
            ..build_line("Terms", COLUMN_WIDTH)
        };

        assert_eq!(
            join_lines(&[heading, build_line("Rent", COLUMN_WIDTH)]),
            "Terms\nRent"
        );
    }

    #[test]
    fn keeps_table_rows_on_separate_lines() {
        let lines = [
            build_line("Item\tPrice", COLUMN_WIDTH),
            build_line("Pen\t40", COLUMN_WIDTH),
        ];

        assert_eq!(join_lines(&lines), "Item\tPrice\nPen\t40");
    }

    #[test]
    fn keeps_bulleted_items_on_separate_lines() {
        let lines = [
            build_line("• Tea", COLUMN_WIDTH),
            build_line("• Milk", COLUMN_WIDTH),
        ];

        assert_eq!(join_lines(&lines), "• Tea\n• Milk");
    }

    #[test]
    fn joins_hyphenated_word() {
        let lines = [
            build_line("the agree-", COLUMN_WIDTH),
            build_line("ment ends", 90.0),
        ];

        assert_eq!(join_lines(&lines), "the agreement ends");
    }
}
