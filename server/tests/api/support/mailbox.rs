//! An SMTP server that keeps the mails it receives.

use std::{
    io,
    net::SocketAddr,
    sync::{Arc, Mutex},
};

use mail_parser::MessageParser;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

pub struct Mailbox {
    pub address: SocketAddr,
    state: Arc<Mutex<MailboxState>>,
}

#[derive(Default)]
struct MailboxState {
    mails: Vec<ReceivedMail>,
    is_refusing: bool,
}

#[derive(Clone)]
pub struct ReceivedMail {
    recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl Mailbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mailbox = Self {
            address: listener.local_addr().unwrap(),
            state: Arc::default(),
        };
        let state = mailbox.state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, state.clone()));
            }
        });
        mailbox
    }

    /// While `is_refusing`, every mail gets a temporary failure.
    pub fn set_refusing(&self, is_refusing: bool) {
        self.state.lock().unwrap().is_refusing = is_refusing;
    }

    pub fn get_latest_mail(&self, recipient: &str) -> ReceivedMail {
        let state = self.state.lock().unwrap();
        let mail = state.mails.iter().rfind(|mail| mail.recipient == recipient);
        mail.unwrap_or_else(|| panic!("no mail to {recipient}"))
            .clone()
    }

    pub fn get_latest_code(&self, recipient: &str) -> String {
        let text = self.get_latest_mail(recipient).text;
        let is_code =
            |line: &&str| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit());
        text.lines()
            .find(is_code)
            .expect("mail should contain a code")
            .to_owned()
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<MailboxState>>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let is_refusing = state.lock().unwrap().is_refusing;
        let reply = match command.as_str() {
            "DATA" if is_refusing => "451 try again later\r\n",
            "DATA" => {
                writer.write_all(b"354 send the message\r\n").await?;
                let mut source = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    source.push_str(line.strip_prefix('.').unwrap_or(&line));
                    source.push_str("\r\n");
                }
                state.lock().unwrap().mails.push(parse_mail(&source));
                "250 stored\r\n"
            }
            "QUIT" => "221 closing\r\n",
            _ => "250 ok\r\n",
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> ReceivedMail {
    let message = MessageParser::default().parse(source).unwrap();
    let recipient = message.to().unwrap().first().unwrap();
    ReceivedMail {
        recipient: recipient.address().unwrap().to_owned(),
        subject: message.subject().unwrap().to_owned(),
        text: message.body_text(0).unwrap().into_owned(),
        html: message.body_html(0).unwrap().into_owned(),
    }
}
