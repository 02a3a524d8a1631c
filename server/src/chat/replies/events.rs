//! The server-sent events of a reply.

use axum::response::sse::Event;
use serde::Serialize;
use utoipa::ToSchema;

use super::ReplyContent;
use crate::{
    chat::messages::{Message, MessageRow},
    media_files,
};

/// The data of the events `start`, `delta`, `audio` and `end`.
#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum ReplyEvent {
    Start(Box<StartEvent>),
    Delta(DeltaEvent),
    Audio(AudioEvent),
    End(Box<EndEvent>),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartEvent {
    user_message: Message,
    /// Its text is empty, also in a resumed stream.
    pub assistant_message: Message,
    credit_balance: i32,
}

/// Text to append to the reply.
#[derive(Serialize, ToSchema)]
pub struct DeltaEvent {
    text: String,
}

/// One spoken sentence of a voice turn.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AudioEvent {
    segment_index: usize,
    url: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EndEvent {
    /// Replaces the streamed reply.
    pub message: Message,
    pub credit_balance: i32,
}

impl ReplyEvent {
    pub fn into_sse_event(self) -> Result<Event, axum::Error> {
        let name = match self {
            Self::Start(_) => "start",
            Self::Delta(_) => "delta",
            Self::Audio(_) => "audio",
            Self::End(_) => "end",
        };
        Event::default().event(name).json_data(self)
    }
}

impl StartEvent {
    pub fn new(prompt: MessageRow, mut reply: MessageRow, credit_balance: i32) -> Self {
        reply.text.clear();
        Self {
            user_message: prompt.into(),
            assistant_message: reply.into(),
            credit_balance,
        }
    }
}

/// How much of a reply one subscriber has received.
#[derive(Default)]
pub struct ContentCursor {
    text_offset: usize,
    segment_count: usize,
}

impl ContentCursor {
    /// Returns the events for the content after the cursor, and advances the cursor.
    pub fn read_events(&mut self, content: &ReplyContent) -> Vec<ReplyEvent> {
        let mut events = Vec::new();
        let text = content.text.get(self.text_offset..).unwrap_or_default();
        if !text.is_empty() {
            self.text_offset += text.len();
            events.push(ReplyEvent::Delta(DeltaEvent {
                text: text.to_owned(),
            }));
        }
        for file_name in content
            .audio_segment_file_names
            .iter()
            .skip(self.segment_count)
        {
            let url = media_files::build_url(file_name);
            events.push(ReplyEvent::Audio(AudioEvent {
                segment_index: self.segment_count,
                url,
            }));
            self.segment_count += 1;
        }
        events
    }
}
