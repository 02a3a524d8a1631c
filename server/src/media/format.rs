use uuid::Uuid;

/// The formats of stored files.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum MediaFormat {
    Jpeg,
    Mp4,
    M4a,
    Wav,
    Pdf,
    Docx,
    Txt,
}

impl MediaFormat {
    const ALL: [Self; 7] = [
        Self::Jpeg,
        Self::Mp4,
        Self::M4a,
        Self::Wav,
        Self::Pdf,
        Self::Docx,
        Self::Txt,
    ];

    pub fn from_file_name(file_name: &str) -> Option<Self> {
        let (_, extension) = file_name.rsplit_once('.')?;
        Self::ALL
            .into_iter()
            .find(|format| format.extension() == extension)
    }

    pub fn build_file_name(self, file_id: Uuid) -> String {
        format!("{file_id}.{}", self.extension())
    }

    pub fn extension(self) -> &'static str {
        match self {
            Self::Jpeg => "jpg",
            Self::Mp4 => "mp4",
            Self::M4a => "m4a",
            Self::Wav => "wav",
            Self::Pdf => "pdf",
            Self::Docx => "docx",
            Self::Txt => "txt",
        }
    }

    pub fn content_type(self) -> &'static str {
        match self {
            Self::Jpeg => "image/jpeg",
            Self::Mp4 => "video/mp4",
            Self::M4a => "audio/mp4",
            Self::Wav => "audio/wav",
            Self::Pdf => "application/pdf",
            Self::Docx => "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
            Self::Txt => "text/plain",
        }
    }
}
